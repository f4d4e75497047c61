"""Synthesised snores and breaths: tissue flutter and turbulence through a random vocal tract."""

import numpy as np
from scipy import fft, signal

from sound import RATE, Array, Random, log_uniform, unit_rms


def wander(rng: Random, length: int, per_second: float) -> Array:
    """A slow random curve of about unit size."""
    knots = rng.standard_normal(2 + int(per_second * length / RATE))
    return np.asarray(np.interp(np.linspace(0, len(knots) - 1, length), np.arange(len(knots)), knots))


def swell(rng: Random, length: int) -> Array:
    skewed = np.linspace(0, 1, length) ** log_uniform(rng, 0.6, 2)
    return np.asarray(np.abs(np.sin(np.pi * skewed)) ** rng.uniform(0.5, 2))


def resonate(rng: Random, source: Array, first_hz: float, sharpness: float, fall_db: float) -> Array:
    """Formants from `first_hz` upwards, each about `fall_db` under the one before."""
    size = fft.next_fast_len(len(source), real=True)
    hz = np.maximum(np.fft.rfftfreq(size, 1 / RATE), 1)
    response = np.zeros(len(hz), complex)
    centre, gain = first_hz, 1.0
    while centre < RATE / 2:
        quality = sharpness * log_uniform(rng, 0.6, 1.6) * (centre / 500) ** 0.4
        response += gain / (1 + 1j * quality * (hz / centre - centre / hz))
        centre += rng.uniform(250, 900) + 0.2 * centre
        gain *= -(10 ** (-rng.normal(fall_db, 4) / 20))
    return unit_rms(fft.irfft(fft.rfft(source, size) * response, size)[: len(source)])


def snore(rng: Random) -> Array:
    length = int(log_uniform(rng, 0.5, 2.2) * RATE)
    flow = swell(rng, length)
    pitch = log_uniform(rng, 22, 150) * np.exp(
        rng.uniform(0.02, 0.15) * wander(rng, length, 3) + rng.uniform(0.02, 0.15) * wander(rng, length, 60)
    )
    cycles = np.cumsum(pitch) / RATE
    flaps = np.diff(np.floor(cycles), prepend=0) * np.exp(rng.uniform(0.1, 0.5) * wander(rng, length, 80))
    flaps = unit_rms(signal.lfilter([1], [1, -rng.uniform(0.5, 0.99)], flaps - flaps.mean()))
    opening = np.exp(-rng.uniform(0.5, 6) * (cycles % 1))
    rasp = unit_rms(rng.standard_normal(length) * opening)
    source = flaps + log_uniform(rng, 0.03, 1.5) * rasp
    voice = resonate(rng, source, log_uniform(rng, 90, 700), log_uniform(rng, 2, 9), rng.uniform(1, 10))
    air = resonate(rng, rng.standard_normal(length), log_uniform(rng, 300, 1500), 3, 3)
    return unit_rms(flow * (voice * swell(rng, length) ** 0.5 + log_uniform(rng, 0.01, 0.4) * air))


def breath(rng: Random) -> Array:
    length = int(log_uniform(rng, 0.5, 2.5) * RATE)
    turbulence = rng.standard_normal(length) * np.exp(rng.uniform(0, 0.15) * wander(rng, length, 6))
    air = resonate(rng, turbulence, log_uniform(rng, 300, 1800), log_uniform(rng, 0.4, 4), rng.uniform(0, 9))
    return unit_rms(air * swell(rng, length))
