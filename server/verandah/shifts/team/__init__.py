"""What a coordinator sees and decides about the shifts of their teams."""
