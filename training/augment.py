"""Turns a moment of a dry sound into a frame that a phone might hear across some bedroom."""

import numpy as np
from scipy import fft, signal

from sound import RATE, Array, Random, log_uniform, tick_levels, unit_rms

# A frame and the sound before it, whose echo reaches into the frame.
SPAN = 20_480
HZ = np.fft.rfftfreq(SPAN, 1 / RATE)
OCTAVES = np.log2(np.maximum(HZ, 20) / 500)
BANK_SIZE = 1024


def random_gain(rng: Random, spread_db: float, tilt_db: float) -> Array:
    knots = np.linspace(OCTAVES[0], OCTAVES[-1], rng.integers(4, 16))
    decibels = np.interp(OCTAVES, knots, rng.normal(0, spread_db, len(knots))) + tilt_db * OCTAVES
    return np.asarray(10 ** (decibels / 20))


def roll_off(ratio: Array, order: float) -> Array:
    return np.asarray((1 + ratio ** (2 * order)) ** -0.5)


def random_colour(rng: Random) -> Array:
    """Bedding, distance and the microphone."""
    gain = random_gain(rng, rng.uniform(0, 7), rng.normal(0, 2.5))
    if rng.random() < 0.35:
        gain *= roll_off(HZ / log_uniform(rng, 1500, 7000), log_uniform(rng, 2, 16))
    if rng.random() < 0.45:
        gain *= roll_off(log_uniform(rng, 50, 450) / np.maximum(HZ, 1), rng.uniform(1, 4))
    return gain.astype(np.float32)


def random_echo(rng: Random) -> Array:
    time = np.arange(SPAN - RATE) / RATE
    tail = rng.standard_normal(len(time)) * 10 ** (-3 * time / rng.uniform(0.15, 0.6))
    tail = signal.lfilter([1], [1, -rng.uniform(0, 0.7)], tail * (time > rng.uniform(0.002, 0.008)))
    tail *= 10 ** (-rng.uniform(-4, 20) / 20) / np.linalg.norm(tail)
    tail[0] = 1
    return np.asarray(fft.rfft(tail, SPAN), np.complex64)


def random_room_tone(rng: Random) -> Array:
    gain = random_gain(rng, rng.choice([0.5, 3, 6]), rng.normal(-3, 1.3))
    gain *= roll_off(log_uniform(rng, 25, 130) / np.maximum(HZ, 1), log_uniform(rng, 1, 12))
    if rng.random() < 0.35:
        hum = rng.choice([50, 60, log_uniform(rng, 30, 300)])
        for harmonic in range(1, rng.integers(2, 8)):
            gain[round(hum * harmonic * SPAN / RATE)] *= log_uniform(rng, 1, 15)
    return unit_rms(fft.irfft(fft.rfft(rng.standard_normal(SPAN)) * gain))


def excerpt(samples: Array, end: int, length: int) -> Array:
    """The `length` samples before `end`, with silence where the sound has none."""
    result = np.zeros(length, np.float32)
    part = samples[max(0, end - length) : end]
    offset = max(0, length - end)
    result[offset : offset + len(part)] = part
    return result


class Bedrooms:
    """Banks of filters and room tones, so that a frame costs only two FFTs."""

    def __init__(self, rng: Random) -> None:
        self.rng = rng
        self.colours = [random_colour(rng) for _ in range(BANK_SIZE)]
        self.echoes = [random_echo(rng) for _ in range(BANK_SIZE)]
        self.tones = [random_room_tone(rng) for _ in range(BANK_SIZE)]

    def pick(self, bank: list[Array]) -> Array:
        return bank[self.rng.integers(BANK_SIZE)]

    def room_tone(self) -> Array:
        return np.roll(self.pick(self.tones), self.rng.integers(SPAN))[:RATE]

    def play(self, samples: Array, moment: int, position: float, speed: float) -> Array:
        """A frame with sample `moment` at `position` (0 to 1), whose loudest 100 ms are at 0 dB."""
        length = fft.next_fast_len(int(SPAN * speed), real=True)
        source = fft.rfft(excerpt(samples, moment + int((1 - position) * RATE * length / SPAN), length))
        spectrum = np.zeros(len(HZ), np.complex64)
        spectrum[: len(source)] = source[: len(HZ)]
        frame = fft.irfft(spectrum * self.pick(self.colours) * self.pick(self.echoes))[-RATE:]
        return np.asarray(frame * 10 ** (-float(tick_levels(frame).max()) / 20))
