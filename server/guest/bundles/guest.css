@import '../styles/palette.css';
@import '../styles/page.css';
@import '../styles/join.css';
@import '../styles/room.css';
