async def fetch_all_pages(api, path, **params):
    """Follow `nextCursor` to the end, and return the items of each page."""
    pages = []
    while True:
        page = (await api.get(path, params=params)).json()
        pages.append(page["items"])
        if page["nextCursor"] is None:
            return pages
        params["cursor"] = page["nextCursor"]
