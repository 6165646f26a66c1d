"""Loads the supplier's CSV files: `flask import KIND FILE`."""
