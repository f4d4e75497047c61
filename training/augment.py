"""Turns moments of dry sounds into frames that a phone might hear across some bedroom."""

import numpy as np
from scipy import fft, signal

from frontend import band_weights
from rooms import HZ, SPAN, random_colour, random_drone, random_echo, random_room_tone
from sound import RATE, TICK, Array, Label, Random, Sound, excerpt, log_uniform
from teacher import TALK, Lesson

BANK_SIZE, OVERLAYS = 1024, 3072
FRAMES_PER_SPEED = 32
# This share of sounds is heard much as it was recorded, so that fine differences are learned too.
NATURAL_SHARE = 0.55
TIMBRE_STARTS = np.round(np.geomspace(900, len(HZ) + 900, 21) - 900).astype(int)
TIMBRE_WEIGHTS = band_weights(np.arange(len(HZ)), (TIMBRE_STARTS[:-1] + TIMBRE_STARTS[1:]) / 2).T
BANGS = ("clock-tick", "door-wood-knock", "dog", "barking", "footsteps", "mouse-click", "water-drops")

Moment = tuple[Sound, int]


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


def around(rng: Random, sound: Sound, tick: int, length: int, is_natural: bool) -> Array:
    """`length` samples that will be squeezed into one span, with `tick` somewhere in its frame."""
    samples, moment, second = sound.samples, int((tick + 0.5) * TICK), RATE * length / SPAN
    if not is_natural and rng.random() < 0.1:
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


def bang(rng: Random, samples: Array) -> Array:
    """The fraction of a second around a sound's peak."""
    length = int(log_uniform(rng, 0.06, 0.35) * RATE)
    cut = excerpt(samples, int(np.abs(samples).argmax()) + length * 4 // 5, length)
    return np.asarray(cut * signal.windows.tukey(length, 0.3), np.float32)


class Bedrooms:
    """Banks of filters, noises and sounds to lay on top, so that a frame costs only two FFTs."""

    def __init__(self, rng: Random, lessons: list[Lesson]) -> None:
        self.rng = rng
        self.colours = [random_colour(rng) for _ in range(BANK_SIZE)]
        self.echoes = [random_echo(rng) for _ in range(BANK_SIZE)]
        self.tones = [random_room_tone(rng) for _ in range(BANK_SIZE)]
        self.drones = [random_drone(rng) for _ in range(BANK_SIZE // 4)]
        self.talk = self.overlays([each for each in lessons if each.sound.kind in TALK])
        bangs = [each for each in lessons if each.sound.kind in BANGS] * 4
        self.bangs = self.overlays(
            [Lesson(s._replace(samples=bang(rng, s.samples)), np.zeros(1), notes) for s, _, notes in bangs]
        )

    def overlays(self, lessons: list[Lesson]) -> list[Array]:
        odds = np.sqrt([len(lesson.ticks) for lesson in lessons])
        drawn = self.rng.choice(len(lessons), OVERLAYS, p=odds / odds.sum()).reshape(-1, FRAMES_PER_SPEED)
        runs = ([(lessons[i].sound, int(self.rng.choice(lessons[i].ticks))) for i in run] for run in drawn)
        return [frame for run in runs for frame in self.carry(run, log_uniform(self.rng, 0.78, 1.25))]

    def pick(self, bank: list[Array]) -> Array:
        return bank[self.rng.integers(len(bank))]

    def second_of(self, bank: list[Array], decibels: float) -> Array:
        sound = self.pick(bank)
        return np.asarray(sound[self.rng.integers(len(sound) - RATE + 1) :][:RATE] * 10 ** (decibels / 20))

    def carry(self, moments: list[Moment], speed: float, is_natural: bool = False) -> Array:
        """Each moment from across a room, with its peak at 0 dB. They share a speed, and so their FFTs."""
        rng, labels = self.rng, np.array([sound.label for sound, _ in moments])
        length = fft.next_fast_len(int(SPAN * speed), real=True)
        dry = fft.rfft(np.stack([around(rng, *moment, length, is_natural) for moment in moments]))
        spectra = np.zeros((len(moments), len(HZ)), np.complex64)
        spectra[:, : dry.shape[1]] = dry[:, : len(HZ)]
        for label in Label:
            if not is_natural and label in labels and rng.random() < (0.25 if label == Label.SNORE else 0.12):
                spectra[labels == label] = borrow_timbre(spectra[labels == label], rng)
        for spectrum in spectra:
            spectrum *= self.pick(self.colours)
            spectrum *= self.pick(self.echoes)
        return unit_peak(fft.irfft(spectra)[:, -RATE:])

    def play(self, moments: list[Moment]) -> tuple[Array, Array, bool]:
        """A frame for each moment, whether talk was laid over it, and whether all are much as recorded."""
        rng, sounds = self.rng, [sound for sound, _ in moments]
        is_natural = rng.random() < NATURAL_SHARE
        speeds = [0.76, 1, 1.32] if is_natural else [0.58, 1.02, 1.75]
        alone = self.carry(moments, np.exp(rng.triangular(*np.log(speeds))), is_natural)
        frames, has_talk = alone.copy(), np.zeros(len(moments), bool)
        for index, (frame, sound) in enumerate(zip(frames, sounds, strict=True)):
            room_db, other, luck = -rng.triangular(3, 14, 46), sounds[index - 1], rng.random()
            frame += self.second_of(self.tones, room_db)
            if is_natural and rng.random() < 0.45:
                continue
            if rng.random() < 0.1:
                frame += self.second_of(self.drones, rng.uniform(-18, 6))
            if luck < 0.1:
                frame += self.second_of(self.bangs, rng.uniform(-8, 22))
            elif luck < (0.3 if sound.label == Label.SNORE else 0.22):
                frame += self.second_of(self.talk, rng.uniform(max(room_db - 1, -34), 2))
                has_talk[index] = True
            # A second sound joins only where it leaves the labels true.
            elif luck > 0.8 and other.label >= sound.label and other.kind not in TALK:
                frame += alone[index - 1] * 10 ** (-rng.uniform(4 * (other.label != sound.label), 22) / 20)
        return frames, has_talk, is_natural
