"""Pairing codes and the pairings that claiming them creates."""
