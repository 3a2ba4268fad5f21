import './hooks/core/zodConfig';
import './theme.css';
import { setupIonicReact } from '@ionic/react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { startApp } from './hooks/core/startApp';

// The page ends above the keyboard, so Ionic's own scrolling and padding for inputs is not wanted.
setupIonicReact({ inputShims: false });

void startApp().then(() => createRoot(document.getElementById('root') as HTMLElement).render(<App />));
