import { createRoot } from 'react-dom/client';
import ControlPanel from './ControlPanel';

const restartApp = () => document.querySelector('iframe').contentWindow.location.reload();

createRoot(document.querySelector('aside')).render(<ControlPanel onRestart={restartApp} />);
