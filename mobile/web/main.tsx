import './noEval';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { startCrashReports } from '../src/lib/crashReports';

startCrashReports();
createRoot(document.getElementById('root')!).render(<App />);
