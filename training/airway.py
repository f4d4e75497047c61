"""Synthesised snores and breaths: tissue flutter and turbulence through a random vocal tract."""

import numpy as np
from scipy import signal

from shaping import band_pass, resonate, swell, wander
from sound import RATE, Array, Random, log_uniform, unit_rms


def flutter_cycles(rng: Random, flow: Array, hz: float, jitter: float) -> Array:
    """How many times the tissue has flapped by each sample. It flaps faster in stronger flow."""
    drift = rng.uniform(0.01, 0.08) * wander(rng, len(flow), 4) + rng.normal(0.1, 0.12) * (flow - 1)
    return np.asarray(np.cumsum(hz * np.exp(drift + jitter * wander(rng, len(flow), hz))) / RATE)


def turbulence(rng: Random, length: int) -> Array:
    first_hz, sharpness = log_uniform(rng, 300, 1800), log_uniform(rng, 1, 7)
    return resonate(rng, rng.standard_normal(length), first_hz, sharpness, rng.uniform(-1, 6))


def chop(rng: Random, air: Array, cycles: Array) -> Array:
    return unit_rms(air * np.exp(-rng.uniform(0.5, 6) * (cycles % 1)))


def flaps(rng: Random, cycles: Array, shimmer: float) -> Array:
    closing = np.diff(-((cycles % 1) ** rng.uniform(1, 6)), prepend=0)
    closing *= np.exp(shimmer * wander(rng, len(cycles), log_uniform(rng, 15, 100)))
    return unit_rms(signal.lfilter([1], [1, -rng.uniform(0.6, 0.99)], closing))


def rattle(rng: Random, cycles: Array, fall_db: tuple[float, float]) -> Array:
    rasp = chop(rng, rng.standard_normal(len(cycles)), cycles)
    source = flaps(rng, cycles, rng.uniform(0.1, 0.5)) + log_uniform(rng, 0.05, 1.5) * rasp
    return resonate(rng, source, log_uniform(rng, 80, 700), log_uniform(rng, 2, 9), rng.uniform(*fall_db))


def one_snore(rng: Random, flow: Array, voice: Array, air: Array) -> Array:
    """The tissue vibrates only while the flow is strong enough; the air is heard throughout."""
    vibration = np.maximum(flow - rng.uniform(0, 0.6), 0) ** rng.uniform(0.5, 1.3)
    vibration *= np.exp(rng.uniform(0, 0.35) * wander(rng, len(flow), 8))
    return unit_rms(unit_rms(voice * vibration) + log_uniform(rng, 0.02, 0.9) * unit_rms(air * flow))


def rattling_snore(rng: Random) -> Array:
    """The soft palate, slow enough that each flap is heard."""
    flow = swell(rng, int(log_uniform(rng, 0.6, 2.2) * RATE))
    cycles = flutter_cycles(rng, flow, log_uniform(rng, 22, 80), rng.uniform(0.02, 0.2))
    voice = rattle(rng, cycles, (1, 11))
    return one_snore(rng, flow, voice, chop(rng, turbulence(rng, len(flow)), cycles))


def droning_snore(rng: Random) -> Array:
    """A pitched snore, with a few strong harmonics."""
    flow = swell(rng, int(log_uniform(rng, 0.6, 2.2) * RATE))
    hz = log_uniform(rng, 60, 200)
    cycles = flutter_cycles(rng, flow, hz, log_uniform(rng, 0.015, 0.12))
    rasp = chop(rng, rng.standard_normal(len(flow)), cycles)
    source = flaps(rng, cycles, rng.uniform(0.08, 0.45)) + log_uniform(rng, 0.1, 1) * rasp
    voice = resonate(rng, source, hz * log_uniform(rng, 1, 4), log_uniform(rng, 2, 8), rng.uniform(4, 20))
    voice = band_pass(voice, 30, log_uniform(rng, 400, 4000))
    return one_snore(rng, flow, voice, chop(rng, turbulence(rng, len(flow)), cycles))


def breath(rng: Random) -> Array:
    length = int(log_uniform(rng, 0.5, 2.5) * RATE)
    if rng.random() < 0.7:
        air = turbulence(rng, length)
    else:
        air = band_pass(rng.standard_normal(length), log_uniform(rng, 150, 900), log_uniform(rng, 900, 6000))
    return unit_rms(air * swell(rng, length) * np.exp(rng.uniform(0, 0.15) * wander(rng, length, 6)))


def humming_snore(rng: Random) -> Array:
    """A clean tone, whose pitch arches with the breath."""
    flow = swell(rng, int(log_uniform(rng, 0.8, 2.2) * RATE))
    hz = log_uniform(rng, 70, 260)
    arch = rng.uniform(0, 0.6) * (flow - 1) + log_uniform(rng, 0.005, 0.04) * wander(rng, len(flow), 6)
    cycles = np.cumsum(hz * np.exp(arch + log_uniform(rng, 0.005, 0.05) * wander(rng, len(flow), hz))) / RATE
    source = flaps(rng, cycles, rng.uniform(0.03, 0.25))
    voice = resonate(rng, source, hz * log_uniform(rng, 1, 6), log_uniform(rng, 2, 8), rng.uniform(3, 18))
    return one_snore(
        rng,
        flow,
        band_pass(voice, 30, log_uniform(rng, 400, 3000)),
        chop(rng, turbulence(rng, len(flow)), cycles),
    )
