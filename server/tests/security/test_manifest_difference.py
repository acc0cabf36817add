from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from verandah.sync.manifest import compare_manifests

# Few names, ids and versions, so that two manifests usually overlap.
MANIFESTS = st.dictionaries(
    st.sampled_from(["clients", "notes", "shifts"]),
    st.dictionaries(st.sampled_from("abcde"), st.sampled_from([-(2**63), 0, 1, 2**63 - 1])),
)
SETTINGS = settings(derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))


def flatten_manifest(manifest):
    return {
        (name, record_id): version
        for name, versions in manifest.items()
        for record_id, version in versions.items()
    }


def flatten_ids(ids_by_name):
    return [(name, record_id) for name, ids in ids_by_name.items() for record_id in ids]


@SETTINGS
@given(MANIFESTS, MANIFESTS)
def test_difference_turns_the_previous_cache_into_the_current_one(previous, current):
    difference = compare_manifests(previous, current)

    cache, server = flatten_manifest(previous), flatten_manifest(current)
    for key in flatten_ids(difference.changed_ids):
        cache[key] = server[key]
    for key in flatten_ids(difference.removed_ids):
        del cache[key]

    assert cache == server


@SETTINGS
@given(MANIFESTS, MANIFESTS)
def test_only_new_versions_are_sent_and_each_once(previous, current):
    new_entries = flatten_manifest(current).items() - flatten_manifest(previous).items()

    changed_keys = flatten_ids(compare_manifests(previous, current).changed_ids)

    assert sorted(changed_keys) == sorted(key for key, _version in new_entries)
