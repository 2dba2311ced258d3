import { render } from 'preact';
import { Phone } from './Phone';
import './styles/device.css';
import './styles/lists.css';
import './styles/thread.css';

render(<Phone />, document.getElementById('phone')!);
