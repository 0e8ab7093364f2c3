export { Console as ConsoleView } from './Console';
