"""Synthesised bedroom sounds that are low, swelling or rhythmic, as snores are."""

import numpy as np

from shaping import band_pass, resonate, swell, wander
from sound import RATE, Array, Random, log_uniform, unit_rms


def switched(length: int, ramp_sec: float) -> Array:
    rising = np.arange(length) / (ramp_sec * RATE)
    return np.asarray(np.minimum(1, np.minimum(rising, rising[::-1])))


def motor(rng: Random, hz: Array) -> Array:
    phase = (2 * np.pi * np.cumsum(hz) / RATE).astype(np.float32)
    fall = rng.uniform(0.3, 2.5)
    return unit_rms(np.sum([np.sin(k * phase) * rng.lognormal(0, 0.8) / k**fall for k in range(1, 16)], 0))


def chime(rng: Random) -> Array:
    time = np.arange(3 * RATE, dtype=np.float32) / RATE
    root, gap, ring = log_uniform(rng, 180, 900), rng.uniform(0.1, 0.6), rng.uniform(0.2, 1.2)
    attack, total = log_uniform(rng, 0.003, 0.1), np.zeros(len(time))
    for note in range(rng.integers(1, 5)):
        since, hz = np.maximum(time - note * gap, 0), root * 2 ** (rng.integers(13) / 12)
        for partial in (1, 2, rng.choice([2.76, 3, 4])):
            fading = np.minimum(since / attack, 1) * np.exp(-since * partial / ring)
            total += np.sin(2 * np.pi * hz * partial * since) * fading / partial ** rng.uniform(1, 4)
    return unit_rms(total)


def vibrating_phone(rng: Random) -> Array:
    running = switched(int(rng.uniform(0.3, 1.5) * RATE), log_uniform(rng, 0.01, 0.1))
    hz = rng.uniform(110, 240) * (1 - rng.uniform(0, 0.4) * (1 - running))
    return unit_rms(motor(rng, hz * (1 + 0.004 * wander(rng, len(hz), 10))) * running)


def rattling_phone(rng: Random) -> Array:
    """On a hard table it hops, and not at every turn of its motor, which makes it flutter."""
    running = switched(int(rng.uniform(0.4, 1.8) * RATE), log_uniform(rng, 0.01, 0.2))
    hz = rng.uniform(110, 240) * (1 + 0.003 * rng.random() * wander(rng, len(running), 10))
    phase = 2 * np.pi * np.cumsum(hz) / RATE
    swing = np.sin(phase) + rng.uniform(0.1, 0.8) * np.sin(phase / rng.integers(2, 6) + rng.uniform(0, 7))
    taps = np.maximum(0, swing - rng.uniform(0.2, 0.95)) * rng.normal(1, rng.uniform(0, 0.9), len(hz))
    if rng.random() < 0.5:
        taps = resonate(rng, taps, log_uniform(rng, 150, 900), log_uniform(rng, 1, 6), rng.uniform(2, 10))
    return unit_rms(band_pass(taps, log_uniform(rng, 50, 200), log_uniform(rng, 600, 5000)) * running)


def bass_note(rng: Random) -> Array:
    """Music through a wall: as low as a snore, but true to its pitch."""
    held = switched(int(rng.uniform(0.3, 2) * RATE), log_uniform(rng, 0.005, 0.25))
    time = np.arange(len(held)) / RATE
    vibrato = rng.choice([0, 0.006]) * np.sin(2 * np.pi * rng.uniform(4, 7) * time)
    hz = log_uniform(rng, 32, 130) * (1 + vibrato)
    cycle = np.cumsum(hz) / RATE % 1
    wave = (cycle - 0.5, np.sign(cycle - rng.uniform(0.15, 0.5)), motor(rng, hz))[rng.integers(3)]
    plucked = np.exp(-time * rng.choice([0, rng.uniform(0.5, 4)]))
    return unit_rms(band_pass(wave, 30, log_uniform(rng, 120, 1200)) * held * plucked)


def appliance(rng: Random) -> Array:
    """A fan, a fridge or mains hum, starting and stopping."""
    running = switched(int(rng.uniform(2, 3.5) * RATE), log_uniform(rng, 0.02, 1))
    length = len(running)
    hum = motor(rng, np.full(length, rng.choice([50, 60, 100, 120, log_uniform(rng, 20, 200)])))
    air = band_pass(rng.standard_normal(length), log_uniform(rng, 30, 200), log_uniform(rng, 150, 4000))
    blades = 1 + rng.uniform(0, 0.3) * np.sin(2 * np.pi * log_uniform(rng, 3, 60) * np.arange(length) / RATE)
    return unit_rms((air * blades + log_uniform(rng, 0.05, 10) * hum) * running)


def passing_traffic(rng: Random) -> Array:
    length = int(rng.uniform(2.5, 5) * RATE)
    engine = motor(rng, log_uniform(rng, 25, 120) * np.exp(0.1 * wander(rng, length, 0.7)))
    road = band_pass(rng.standard_normal(length), 40, log_uniform(rng, 100, 1500))
    return unit_rms((road + log_uniform(rng, 0.1, 2) * engine) * swell(rng, length))


def rustle(rng: Random) -> Array:
    """Bedding, or a draught on the microphone."""
    length = int(rng.uniform(0.4, 2.5) * RATE)
    low_hz = log_uniform(rng, 20, 1500)
    noise = band_pass(rng.standard_normal(length), low_hz, low_hz * log_uniform(rng, 3, 30))
    grain = np.exp(rng.uniform(0.1, 0.8) * wander(rng, length, log_uniform(rng, 4, 30)))
    return unit_rms(noise * grain * swell(rng, length))


def thumps(rng: Random) -> Array:
    time = np.arange(int(rng.uniform(0.6, 2.5) * RATE)) / RATE
    strikes = np.exp(-(time % log_uniform(rng, 0.15, 2)) / log_uniform(rng, 0.01, 0.12))
    return resonate(rng, rng.standard_normal(len(time)) * strikes, log_uniform(rng, 50, 400), 6, 15)
