// A language is a folder here and a line in this list.
export { en } from './en';
export { ko } from './ko';
