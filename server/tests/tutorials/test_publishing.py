"""Publishing, replacing and deleting tutorials."""

from tests.support.responses import get_error
from tests.support.tutorials import (
    delete_tutorial,
    encode_video,
    get_upload,
    list_media_files,
    list_titles,
    upload_tutorial,
)


def test_title_is_stored_as_typed(client, publish_video):
    publish_video(title="π v. Δ'); DROP TABLE tutorials; -- <b>")

    assert list_titles(client) == ["π v. Δ'); DROP TABLE tutorials; -- <b>"]


def test_only_published_videos_stay_on_disk(publish_video, settings):
    publish_video(id="valid")
    publish_video(b"not a video", id="invalid")

    assert list_media_files(settings) == ["valid.mp4"]


def test_same_id_replaces_the_tutorial(client, publish_video):
    publish_video(title="Old")
    old_video = client.get("/media/t1.mp4").content

    publish_video(encode_video(duration_sec=3), title="New")

    assert list_titles(client) == ["New"]
    assert len(client.get("/media/t1.mp4").content) > len(old_video)


def test_invalid_video_is_not_listed(client, publish_video):
    upload = publish_video(b"not a video")

    assert (upload["status"], list_titles(client)) == ("failed", [])


def test_invalid_video_does_not_replace_a_valid_one(client, publish_video):
    publish_video(title="Valid")
    valid_video = client.get("/media/t1.mp4").content

    publish_video(b"not a video", title="Invalid")

    assert list_titles(client) == ["Valid"]
    assert client.get("/media/t1.mp4").content == valid_video


def test_newest_upload_wins_when_jobs_run_out_of_order(
    client, publish_video, run_publish_job
):
    older_upload_id = upload_tutorial(client, title="Older").json()["id"]
    publish_video(title="Newer")

    run_publish_job(older_upload_id)

    assert list_titles(client) == ["Newer"]


def test_repeated_job_changes_nothing(client, publish_video, run_publish_job):
    upload_id = publish_video()["id"]

    run_publish_job(upload_id)

    assert get_upload(client, upload_id)["status"] == "published"


def test_delete_removes_the_tutorial_and_its_video(client, publish_video, settings):
    publish_video()

    delete_tutorial(client, "t1")

    assert (list_titles(client), list_media_files(settings)) == ([], [])


def test_pending_upload_does_not_restore_a_deleted_tutorial(client, run_publish_job):
    upload_id = upload_tutorial(client).json()["id"]
    delete_tutorial(client, "t1")

    run_publish_job(upload_id)

    assert list_titles(client) == []


def test_deleting_an_unknown_tutorial_gives_404(client):
    assert get_error(delete_tutorial(client, "t1")) == (404, "not_found")
