"""Inspects, renders and merges users' files in child processes.

Importing this package loads no imaging or PDF library; only the child processes do.
"""

from zaguan.adapters.document_renderer.renderer import DocumentRenderer

__all__ = ["DocumentRenderer"]
