"""Envelope queues: group commit, delivery and deletion."""
