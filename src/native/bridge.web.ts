export { phone as bridge } from './browserPhone';
