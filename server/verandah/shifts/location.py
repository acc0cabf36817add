"""The site check. The app applies the same rules; `test-cases/` holds cases for both."""

from dataclasses import dataclass
from math import asin, cos, radians, sin, sqrt

from verandah.models.shifts import LocationFlag

EARTH_RADIUS_M = 6_371_000
SITE_RADIUS_M = 300
MAX_ACCURACY_M = 300


@dataclass(frozen=True)
class Coordinates:
    lat: float
    lng: float


@dataclass(frozen=True)
class LocationCheck:
    flag: LocationFlag
    distance_m: int | None


def build_coordinates(lat: float | None, lng: float | None) -> Coordinates | None:
    return None if lat is None or lng is None else Coordinates(lat, lng)


def calculate_distance_m(start: Coordinates, end: Coordinates) -> float:
    """Return the great-circle distance, by the haversine formula."""
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))


def check_location(
    fix: Coordinates | None, accuracy_m: float | None, site: Coordinates | None
) -> LocationCheck:
    if fix is None or site is None or (accuracy_m or 0) > MAX_ACCURACY_M:
        return LocationCheck(LocationFlag.UNAVAILABLE, None)
    distance_m = round(calculate_distance_m(fix, site))
    flag = LocationFlag.OK if distance_m <= SITE_RADIUS_M else LocationFlag.OUTSIDE
    return LocationCheck(flag, distance_m)
