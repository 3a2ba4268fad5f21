import { askAhead } from '../../interfaces/session/headStart';

// Imported before React and Ionic, so that the round trip passes while they are evaluated.
askAhead();
