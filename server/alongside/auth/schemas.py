from typing import Annotated

from pydantic import AfterValidator, BaseModel, EmailStr, Field

from alongside.limits import MAX_DISPLAY_NAME_LENGTH
from alongside.models.sign_in import Provider
from alongside.schemas import STORABLE_TEXT, ApiModel
from alongside.users.schemas import Profile


def normalize_email_address(email: str) -> str:
    # Mail software decodes such a local part, and would deliver to a different address.
    if "=?" in email:
        raise ValueError("email must not contain an RFC 2047 encoded word")
    return email.lower()


def truncate_display_name(display_name: str) -> str:
    return display_name[:MAX_DISPLAY_NAME_LENGTH].rstrip()


EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email_address)]
SignInCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]
AsciiToken = Annotated[str, Field(max_length=8192, pattern=r"^[!-~]+$")]
# The user cannot edit the provider's name before signing in, so a long one is not an error.
ProviderDisplayName = Annotated[str, STORABLE_TEXT, AfterValidator(truncate_display_name)]


class SignInEmailRequest(ApiModel):
    email: EmailAddress


class SignInEmailVerification(ApiModel):
    """Either `email` with its 6-digit `code`, or the link's `token`."""

    email: EmailAddress | None = None
    code: SignInCode | None = None
    token: AsciiToken | None = None


class ProviderCredential(ApiModel):
    """`nonce` is the raw value; `idToken` holds its hexadecimal SHA-256."""

    provider: Provider
    id_token: AsciiToken
    nonce: AsciiToken
    authorization_code: AsciiToken | None = None
    display_name: ProviderDisplayName | None = None


class ProviderCallbackForm(BaseModel):
    """The fields of the provider's form post that the app reads, under their OAuth names."""

    id_token: str | None = None
    state: str | None = None
    code: str | None = None
    user: str | None = None
    error: str | None = None


class SignInResponse(ApiModel):
    token: str
    profile: Profile
