"""Stateless authentication: a device signs a nonce that the relay issued."""
