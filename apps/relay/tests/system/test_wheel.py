import subprocess
from pathlib import Path
from zipfile import ZipFile

PROJECT_DIRECTORY = Path(__file__).parents[2]


def install_wheel(output_directory):
    command = ["poetry", "build", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=PROJECT_DIRECTORY, check=True, capture_output=True)
    [wheel_path] = output_directory.glob("*.whl")
    with ZipFile(wheel_path) as wheel:
        wheel.extractall(output_directory)


async def test_the_wheel_migrates_and_serves_outside_the_checkout(start_process, tmp_path):
    install_wheel(tmp_path / "site-packages")
    # PYTHONPATH takes precedence over the editable installation.
    relay = await start_process(pythonpath=tmp_path / "site-packages")
    assert await relay.is_healthy()
