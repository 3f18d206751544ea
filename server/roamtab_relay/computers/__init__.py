"""Computers and their tabs, as stored and as shown to phones."""
