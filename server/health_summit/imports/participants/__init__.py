"""The participant importer."""
