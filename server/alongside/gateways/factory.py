from collections.abc import Mapping
from dataclasses import dataclass

from alongside.gateways.database_push import DatabasePushGateway
from alongside.gateways.identity import IdentityProvider, create_identity_providers
from alongside.gateways.invite_rate_limiter import RedisInviteRateLimiter
from alongside.gateways.job_queue import CeleryJobQueue, JobQueue
from alongside.gateways.live_update_bus import RedisLiveUpdateBus
from alongside.gateways.mail import SmtpMailGateway
from alongside.gateways.push import PushGateway
from alongside.models.sign_in import Provider
from alongside.settings import Settings


@dataclass(frozen=True)
class Gateways:
    identity_providers: Mapping[Provider, IdentityProvider]
    invite_rate_limiter: RedisInviteRateLimiter
    job_queue: JobQueue
    live_update_bus: RedisLiveUpdateBus
    mail: SmtpMailGateway
    push: PushGateway


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(
        identity_providers=create_identity_providers(settings),
        invite_rate_limiter=RedisInviteRateLimiter(settings),
        job_queue=CeleryJobQueue(settings),
        live_update_bus=RedisLiveUpdateBus(settings),
        mail=SmtpMailGateway(settings),
        push=DatabasePushGateway(),
    )
