import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { createQueryClient } from '../shared/api';
import '../shared/base.css';
import './pages.css';
import { Site } from './Site';

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={createQueryClient()}>
    <Site />
  </QueryClientProvider>,
);
