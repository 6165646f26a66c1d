"""One module for each KIND of `flask import`."""
