"""Who may see which record. REST, sync, sockets and signed URLs all decide here."""
