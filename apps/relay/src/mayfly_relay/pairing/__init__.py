"""Pairing codes, invitations and the pairings that claiming them creates."""
