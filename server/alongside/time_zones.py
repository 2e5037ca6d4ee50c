from datetime import date
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator

from alongside.clock import get_current_time

# Includes old aliases such as Asia/Calcutta, which phones still report. Some operating systems
# add "localtime", a link to the server's own zone.
TIME_ZONE_NAMES = available_timezones() - {"localtime"}


def validate_time_zone_name(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name, such as America/New_York")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone_name)]


def get_local_date(time_zone_name: str) -> date:
    return get_current_time().astimezone(ZoneInfo(time_zone_name)).date()
