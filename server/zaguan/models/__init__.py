"""Importing any table registers them all, so that foreign keys between modules resolve."""

import pkgutil
from importlib import import_module

for module in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
    import_module(module.name)
