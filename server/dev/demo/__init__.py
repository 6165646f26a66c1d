def load_demo() -> None:
    """Load the demo supplier into an empty, migrated database. Runs in an app context."""
