def get_error(response):
    """Return the `(status_code, code)` of an error response."""
    return response.status_code, response.json()["code"]
