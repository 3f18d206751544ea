import { createRoot } from 'react-dom/client';
import './controls.css';
import { PreviewPage } from './PreviewPage';

createRoot(document.getElementById('root')!).render(<PreviewPage />);
