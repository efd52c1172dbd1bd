"""Builds the templates of the visible marks and the graphs that search for them."""
