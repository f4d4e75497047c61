export { roundDb } from './decibels';
