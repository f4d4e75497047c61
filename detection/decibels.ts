export const roundDb = (db: number) => Math.round(db * 2) / 2;
export const toPower = (db: number) => 10 ** (db / 10);
export const toDb = (power: number) => 10 * Math.log10(power);
