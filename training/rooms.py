"""What a bedroom and a phone do to a sound: filters and noises for one span of audio."""

import numpy as np
from scipy import fft

from shaping import echo, roll_off
from sound import RATE, Array, Random, log_uniform, unit_rms

# A frame and the sound before it, whose echo reaches into the frame.
SPAN = 20_480
HZ = np.maximum(np.fft.rfftfreq(SPAN, 1 / RATE), 20)
OCTAVES = np.log2(HZ / 500)


def random_gain(rng: Random, spread_db: float, tilt_db: float) -> Array:
    knots = np.linspace(OCTAVES[0], OCTAVES[-1], rng.integers(4, 24))
    decibels = np.interp(OCTAVES, knots, rng.normal(0, spread_db, len(knots))) + tilt_db * OCTAVES
    return np.asarray(10 ** (decibels / 20))


def random_colour(rng: Random) -> Array:
    """Bedding, distance and the microphone."""
    gain = random_gain(rng, rng.uniform(0, 6), rng.normal(0, 2))
    if rng.random() < 0.3:
        gain *= roll_off(HZ / log_uniform(rng, 1500, 7000), log_uniform(rng, 2, 16))
    if rng.random() < 0.45:
        gain *= roll_off(log_uniform(rng, 50, 400) / HZ, rng.uniform(1, 4))
    return gain.astype(np.float32)


def random_echo(rng: Random) -> Array:
    response = echo(rng, rng.uniform(0.15, 0.6), rng.triangular(-5, 2, 26))
    return np.asarray(fft.rfft(response[: SPAN - RATE], SPAN), np.complex64)


def random_room_tone(rng: Random) -> Array:
    gain = random_gain(rng, rng.choice([0.5, 2.5, 5]), rng.normal(-2.7, 1.5))
    gain *= roll_off(log_uniform(rng, 25, 130) / HZ, log_uniform(rng, 1, 12))
    if rng.random() < 0.35:
        hum = rng.choice([50, 60, log_uniform(rng, 30, 300)])
        for harmonic in range(1, rng.integers(2, 8)):
            gain[round(hum * harmonic * SPAN / RATE)] *= log_uniform(rng, 1, 15)
    return unit_rms(fft.irfft(fft.rfft(rng.standard_normal(SPAN)) * gain))


def random_drone(rng: Random) -> Array:
    """Mains hum or rumble, which can be louder than a snore and hide none of it."""
    if rng.random() < 0.5:
        rumble = roll_off(HZ / log_uniform(rng, 40, 90), rng.uniform(3, 6))
        return unit_rms(fft.irfft(fft.rfft(rng.standard_normal(SPAN)) * rumble))
    phase = 2 * np.pi * rng.choice([50, 50, 60, 60, 100, 120]) * np.arange(SPAN) / RATE
    fall = rng.uniform(2, 12)
    return unit_rms(np.sum([np.sin(k * phase) / k**fall for k in range(1, 5)], 0))
