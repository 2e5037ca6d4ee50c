from dataclasses import replace

from alongside.gateways.factory import Gateways, create_gateways
from alongside.settings import Settings
from dev.server.fakes.identity_provider import create_fake_identity_providers


def create_dev_gateways(settings: Settings) -> Gateways:
    """The production gateways, with a fake for each identity provider that has no client id."""
    gateways = create_gateways(settings)
    identity_providers = {**create_fake_identity_providers(), **gateways.identity_providers}
    return replace(gateways, identity_providers=identity_providers)
