@import './palette.css';
@import './page.css';
@import './join.css';
@import './room.css';
