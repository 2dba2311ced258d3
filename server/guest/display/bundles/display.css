@import '../../styles/palette.css';
@import '../styles/screen.css';
@import '../styles/panels.css';
@import '../styles/portrait.css';
