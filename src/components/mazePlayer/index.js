export { MazePlayer } from './MazePlayer';
