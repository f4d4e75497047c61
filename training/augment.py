"""Turns moments of dry sounds into frames that a phone might hear across some bedroom."""

import numpy as np
from scipy import fft

from frontend import band_weights
from shaping import echo, roll_off
from sound import RATE, TICK, Array, Label, Random, Sound, excerpt, log_uniform, unit_rms

# A frame and the sound before it, whose echo reaches into the frame.
SPAN = 20_480
HZ = np.maximum(np.fft.rfftfreq(SPAN, 1 / RATE), 20)
OCTAVES = np.log2(HZ / 500)
BANK_SIZE = 1024
TIMBRE_STARTS = np.round(np.geomspace(900, len(HZ) + 900, 21) - 900).astype(int)
TIMBRE_WEIGHTS = band_weights(np.arange(len(HZ)), (TIMBRE_STARTS[:-1] + TIMBRE_STARTS[1:]) / 2).T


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
    gain = random_gain(rng, rng.choice([0.5, 2.5, 5]), rng.normal(-3, 1.3))
    gain *= roll_off(log_uniform(rng, 25, 130) / HZ, log_uniform(rng, 1, 12))
    if rng.random() < 0.35:
        hum = rng.choice([50, 60, log_uniform(rng, 30, 300)])
        for harmonic in range(1, rng.integers(2, 8)):
            gain[round(hum * harmonic * SPAN / RATE)] *= log_uniform(rng, 1, 15)
    return unit_rms(fft.irfft(fft.rfft(rng.standard_normal(SPAN)) * gain))


def unit_peak(frames: Array) -> Array:
    """Puts each frame's loudest 100 ms at 0 dB."""
    ticks = frames.reshape(len(frames), -1, TICK)
    loudest = np.einsum("ijk,ijk->ij", ticks, ticks).max(1, keepdims=True) / TICK
    return np.asarray(frames * (loudest + 1e-20) ** -0.5)


def borrow_timbre(spectra: Array, rng: Random) -> Array:
    """Moves each spectrum's broad shape towards its neighbour's: one throat, another's flutter."""
    shape = 0.5 * np.log(np.add.reduceat(np.abs(spectra) ** 2, TIMBRE_STARTS[:-1], 1) + 1e-9)
    change = np.roll(shape, 1, 0) - shape
    change = np.clip(change - change[:, :10].mean(1, keepdims=True), -3, 2) * rng.uniform(0.4, 1)
    return np.asarray(spectra * np.exp(change @ TIMBRE_WEIGHTS))


def around(rng: Random, sound: Sound, tick: int, length: int) -> Array:
    """`length` samples that will be squeezed into one span, with `tick` somewhere in its frame."""
    samples, moment, second = sound.samples, int((tick + 0.5) * TICK), RATE * length / SPAN
    if rng.random() < 0.12:
        samples, moment = samples[::-1], len(samples) - moment
    after = int((0.05 + 0.9 * rng.beta(1.6, 1.6)) * second)
    dry = excerpt(samples, moment + after, length)
    # Every class is cut short at times, or a short sound would pass for a snore on shape alone.
    if rng.random() < (0.3 if sound.label == Label.SNORE else 0.15):
        half = rng.uniform(0.22, 0.65) * second
        distance = np.abs(
            np.arange(length, dtype=np.float32) - (length - after + rng.uniform(-0.6, 0.6) * half)
        )
        dry *= np.clip((half - distance) / (half * log_uniform(rng, 0.02, 0.8)), 0, 1)
    return dry


class Bedrooms:
    """Banks of filters and room tones, so that a frame costs only two FFTs."""

    def __init__(self, rng: Random) -> None:
        self.rng = rng
        self.colours = [random_colour(rng) for _ in range(BANK_SIZE)]
        self.echoes = [random_echo(rng) for _ in range(BANK_SIZE)]
        self.tones = [random_room_tone(rng) for _ in range(BANK_SIZE)]

    def pick(self, bank: list[Array]) -> Array:
        return bank[self.rng.integers(BANK_SIZE)]

    def play(self, moments: list[tuple[Sound, int]]) -> list[Array]:
        """A level-normalised frame for each (sound, tick). They share a speed, and so their FFTs."""
        rng, labels = self.rng, np.array([sound.label for sound, _ in moments])
        speed = np.exp(rng.triangular(*np.log([0.62, 1.03, 1.9])))
        length = fft.next_fast_len(int(SPAN * speed), real=True)
        dry = fft.rfft(np.stack([around(rng, sound, tick, length) for sound, tick in moments]))
        spectra = np.zeros((len(moments), len(HZ)), np.complex64)
        spectra[:, : dry.shape[1]] = dry[:, : len(HZ)]
        for label in Label:
            if label in labels and rng.random() < (0.35 if label == Label.SNORE else 0.15):
                spectra[labels == label] = borrow_timbre(spectra[labels == label], rng)
        for spectrum in spectra:
            spectrum *= self.pick(self.colours)
            spectrum *= self.pick(self.echoes)
        heard = unit_peak(fft.irfft(spectra)[:, -RATE:])

        frames = []
        for index, label in enumerate(labels):
            tone = self.pick(self.tones)[rng.integers(SPAN - RATE) :][:RATE]
            frame = heard[index] + tone * 10 ** (-rng.triangular(4, 13, 44) / 20)
            # A second sound joins only where it leaves the label true.
            if labels[index - 1] >= label and rng.random() < 0.25:
                under_db = rng.uniform(0 if labels[index - 1] == label else 8, 22)
                frame += heard[index - 1] * 10 ** (-under_db / 20)
            frames.append(unit_rms(frame - frame.mean()))
        return frames
