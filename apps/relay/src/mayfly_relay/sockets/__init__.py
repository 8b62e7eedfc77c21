"""The Socket.IO server, its connections and their flow control."""
