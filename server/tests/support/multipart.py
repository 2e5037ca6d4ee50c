"""The framing of a multipart upload, for tests that control how the body arrives."""

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
PART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
BODY_END = b"\r\n--boundary--\r\n"
