"""The JSON control messages of the socket, as described in docs/protocol.md."""
