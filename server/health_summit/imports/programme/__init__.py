"""The programme importer."""
