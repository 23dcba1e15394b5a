.notification-tray {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 6px;
}
.notification {
  display: flex;
  border-radius: 20px;
  background: #343a44;
  box-shadow: 0 8px 24px rgb(0 0 0 / 35%);
}
.notification button {
  border: 0;
  background: none;
  color: #fff;
  font:
    14px/19px Inter,
    sans-serif;
  cursor: pointer;
}
.notification .notification-content {
  display: grid;
  flex: 1;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
  padding-block: 14px;
  padding-inline: 14px 0;
  text-align: start;
}
.notification strong {
  display: block;
  font-weight: 600;
}
.notification .notification-dismiss {
  width: 48px;
  font-size: 22px;
}
