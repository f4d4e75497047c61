"""Synthesised speech in many voices and languages, so that talking is never taken for snoring."""

import io
import subprocess

import numpy as np
import soundfile
from scipy import signal

from sound import RATE, Array, Random, unit_rms

LANGUAGES = ("en-us", "en-gb", "de", "fr", "es", "nl", "pt", "pl", "tr", "sv", "vi", "id")
VOICES = ("m1", "m2", "m3", "m4", "m7", "f1", "f2", "f4", "klatt", "klatt2", "croak", "whisper")
ONSETS = ("", *"bdfghjklmnprstvwz", "sh", "th", "br", "gr")
VOWELS = (*"aeiou", "aa", "oo", "ai", "ou")
CODAS = ("", "", "", *"nmrlst", "ng")


def word(rng: Random) -> str:
    syllables = [ONSETS, VOWELS, CODAS] * int(rng.integers(1, 3))
    return "".join(rng.choice(part) for part in [*syllables, ("", "", "", ",", "?", ".")])


def babble(rng: Random) -> Array:
    voice = f"{rng.choice(LANGUAGES)}+{rng.choice(VOICES)}"
    text = " ".join(word(rng) for _ in range(6))
    command = [
        "espeak-ng",
        "--stdout",
        f"-v{voice}",
        f"-p{rng.integers(80)}",
        f"-s{rng.integers(90, 190)}",
        text,
    ]
    samples, rate = soundfile.read(io.BytesIO(subprocess.check_output(command)))
    return unit_rms(np.asarray(signal.resample_poly(samples, RATE, rate)))
