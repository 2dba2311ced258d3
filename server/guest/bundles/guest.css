@import '../styles/palette.css';
@import '../styles/page.css';
@import '../styles/join.css';
@import '../styles/room.css';
@import '../styles/waiver.css';
@import '../styles/content.css';
@import '../styles/called.css';
