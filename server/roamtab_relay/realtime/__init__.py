"""The WebSocket relay between phones and desktop agents."""
