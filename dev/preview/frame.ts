import {isAirplaneModeOn, setAirplaneMode} from './airplaneMode';

document.querySelector('iframe')!.src = `/phone.html${location.search}`;

const checkbox = document.querySelector('input')!;
checkbox.checked = isAirplaneModeOn();
checkbox.onchange = () => setAirplaneMode(checkbox.checked);
