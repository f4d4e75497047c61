"""Synthesised speech in many voices and languages, so that talking is never taken for snoring."""

import io
import json
import subprocess
from functools import cache

import numpy as np
import onnxruntime
import soundfile
from huggingface_hub import hf_hub_download
from piper import PiperConfig, PiperVoice, SynthesisConfig
from scipy import signal

from sound import RATE, Array, Random, unit_rms

LANGUAGES = ("en-us", "en-gb", "de", "fr", "es", "nl", "pt", "pl", "tr", "sv", "vi", "id")
VOICES = ("m1", "m2", "m3", "m4", "m7", "f1", "f2", "f4", "klatt", "klatt2", "croak", "whisper")
NARRATORS = ("john", "ljspeech")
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


@cache
def narrator(name: str) -> PiperVoice:
    path = f"en/en_US/{name}/medium/en_US-{name}-medium.onnx"
    model, settings = (hf_hub_download("rhasspy/piper-voices", path + end) for end in ("", ".json"))
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    onnxruntime.set_seed(1)
    with open(settings) as file:
        config = PiperConfig.from_dict(json.load(file))
    return PiperVoice(session=onnxruntime.InferenceSession(model, options), config=config)


def narration(rng: Random) -> Array:
    """Flowing talk in a natural voice, as in a podcast. The corpus holds mostly single words."""
    voice, pace = narrator(rng.choice(NARRATORS)), SynthesisConfig(length_scale=rng.uniform(0.75, 1.1))
    sentences = voice.synthesize(" ".join(word(rng) for _ in range(10)), pace)
    samples = np.concatenate([sentence.audio_float_array for sentence in sentences])
    return unit_rms(np.asarray(signal.resample_poly(samples, RATE, voice.config.sample_rate)))
