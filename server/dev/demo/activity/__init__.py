"""What participants have done by the time the demo opens, one module per feature."""
