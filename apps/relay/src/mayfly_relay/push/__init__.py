"""Content-free wakes for recipients without a socket."""
