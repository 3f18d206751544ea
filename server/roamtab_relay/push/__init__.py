"""Push tokens, and delivery through the operator's gateway."""
