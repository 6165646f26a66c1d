"""Cell types: each reads one sort of value as people and spreadsheets write it."""
